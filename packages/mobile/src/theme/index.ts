// Design tokens. No color or size literal appears outside this directory.

export * from './colors';
export * from './icons.generated';
export * from './layout';
export * from './typography';
