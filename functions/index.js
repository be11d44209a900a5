// setup.js comes first: a function reads the global options when it is defined.
import './setup.js';

export { createBand } from './bands/createBand.js';
export { joinBand } from './bands/joinBand.js';
export * from './guest/index.js';
