import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ memory: '512MiB', secrets: ['GATEWAY_SECRET'] });
