import concurrently from 'concurrently';

const serverPort = process.env.PORT ?? '3000';
const previewPort = process.env.PREVIEW_PORT ?? '8081';

console.log(`
Offcuff in development. Ctrl-C stops the server and the app.
  Phone:    scan the QR code below with Expo Go, on this computer's network
  Browser:  http://localhost:${previewPort} (a preview; use a phone-sized window)
  Stand-in: crash reports go to the console
  Stand-in: the browser preview replaces the keychain, haptics and native audio
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    {
      name: 'app',
      command: `expo start dev --port ${previewPort}`,
      // Offline mode lets Expo start when its own servers are unreachable.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_PORT: serverPort },
      // Expo needs the terminal for its QR code and keyboard commands.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
