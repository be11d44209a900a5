import { z } from 'zod';
import { defineCallable } from '../callables/defineCallable.js';

/** Lets the app correct the device's clock in elapsed times and write deadlines. */
export const getServerTime = defineCallable(z.object({}), () => ({ serverTimeMs: Date.now() }));
