export const POSITION_KEY = 'dev.simulator.position';
export const PERMISSION_KEY = 'dev.simulator.permission';
