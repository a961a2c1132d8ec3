export const HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 8081;

const PORT_NAMES = [
  'app',
  'devServer',
  'smtp',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/** Every address of one running stack follows from its base port, which is the port of the app itself. */
export function getEnvironment(basePort) {
  const ports = Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
  const projectId = `demo-cupside-${basePort}`;
  const httpFunctionUrl = `http://${HOST}:${ports.functions}/${projectId}/us-central1/handleHttpRequest`;
  return {
    basePort,
    ports,
    projectId,
    appUrl: `http://${HOST}:${ports.app}`,
    devServerUrl: `http://${HOST}:${ports.devServer}`,
    httpFunctionUrl,
    joinUrl: `${httpFunctionUrl}/join`,
  };
}
