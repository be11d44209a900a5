import { onRequest } from 'firebase-functions/v2/https';
import { createGuestApp } from './guestApp.js';

export const handleGuestRequest = onRequest(createGuestApp());
