import { onRequest } from 'firebase-functions/v2/https';

export const handleGuestRequest = onRequest((request, response) => response.sendStatus(403));
