import { seedSample } from './sample/seed';

// firebase-admin keeps its connections open, so the process is ended by hand.
void seedSample().then(() => process.exit());
