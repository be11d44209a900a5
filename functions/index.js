// setup.js comes first: a function reads the global options when it is defined.
import './setup.js';

export * from './guest/index.js';
