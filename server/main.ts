import { createServer } from './create-server';
import { acceptNoPurchase } from './premium/purchase-verifier';
import { readSettings } from './settings';

async function main() {
  const settings = readSettings(process.env);
  const { app } = await createServer(
    { settings, now: Date.now, purchaseVerifier: acceptNoPurchase },
    'dist/web',
  );
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`Sprigday could not start. ${error.message || error.code}`);
  process.exit(1);
});
