import { setUpFileServer } from './api-test';

await setUpFileServer();
