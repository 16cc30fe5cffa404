import { parentPort, workerData } from 'node:worker_threads';

import { parseFile, type ParseRequest } from './parseFile';

void parseFile(workerData as ParseRequest).then((file) => parentPort?.postMessage(file));
