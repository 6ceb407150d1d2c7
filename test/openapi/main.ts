// `npm run -s openapi`: prints the OpenAPI document.
import { runProgram } from '@pupitre/backend';
import { startTestServer } from '../support/server';
import { describeApi } from './describeApi';

runProgram(async () => {
  const server = await startTestServer();
  console.log(JSON.stringify(await describeApi(server.context).finally(server.stop), null, 2));
});
