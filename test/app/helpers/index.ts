export * from './actions';
export * from './appState';
export * from './firebase';
export * from './network';
export * from './renderApp';
export * from './storage';
