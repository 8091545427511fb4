export { createFakeMapServices as createBrowserMapServices } from './map';
