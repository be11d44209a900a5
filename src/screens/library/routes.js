import { ImportScreen } from './import/ImportScreen';

export const LIBRARY_ROUTES = [{ name: 'Import', component: ImportScreen }];
