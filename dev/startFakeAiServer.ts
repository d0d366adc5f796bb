import { startFakeAiServer } from './fakeAiServer';
import { FAKE_AI_PORT } from './ports';

void startFakeAiServer(FAKE_AI_PORT).then(() =>
  console.log(`Fake AI server listening on port ${FAKE_AI_PORT}`),
);
