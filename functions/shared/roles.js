export const ROLES = ['vocals', 'guitar', 'bass', 'keys', 'drums'];
