export * from './NavyScreen';
export * from './Screen';
export * from './StackHeader';
export * from './TabHeader';
