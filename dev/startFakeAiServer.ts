import { startFakeAiServer } from './fakeAiServer';

const port = Number(process.env.FAKE_AI_PORT || 3001);

void startFakeAiServer(port).then(() => console.log(`Fake AI server listening on port ${port}`));
