export * from './actions';
export * from './firebase';
export * from './network';
export * from './renderApp';
