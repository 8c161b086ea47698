declare module 'moment/locale/hi';
