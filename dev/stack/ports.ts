export interface StackPorts {
  preview: number;
  api: number;
  smtp: number;
  inbox: number;
  geocoder: number;
}

/** `smtp` and `geocoder` match `EMAIL_URL` and `GEOCODER_URL` in server.env. */
export const DEVELOPMENT_PORTS: StackPorts = {
  preview: 5173,
  api: 8000,
  smtp: 1025,
  inbox: 8025,
  geocoder: 2322,
};

export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
