const { expo } = require('../app.json');

// Asset paths in app.json are relative to the release project.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...config,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/brand/favicon.png' },
  extra: { apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL },
};
