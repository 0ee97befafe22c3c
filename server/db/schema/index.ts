export * from './bookings';
export * from './centres';
export * from './matches';
export * from './notifications';
export * from './people';
export * from './sign-in';
export * from './users';
export * from './writes';
