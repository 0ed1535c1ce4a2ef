import './global.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { connection, settings } from './app/browser';
import { PlannerApp } from './app/PlannerApp';

await Promise.all([connection.session.restore(), settings.persist.rehydrate()]);

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <PlannerApp />
  </StrictMode>,
);
