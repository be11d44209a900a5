import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { FUNCTIONS_REGION } from './shared/region.js';

/** Bounds the bill under a flood of requests. */
const MAX_INSTANCE_COUNT = 10;

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT });

// Function discovery loads this module without credentials, so the Admin SDK starts later.
onInit(() => {
  initializeApp();
});
