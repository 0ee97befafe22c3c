import { device } from './device';

/** Adds to the server's `/config`, as if its operator had set more. */
export function serveConfig(settings) {
  device.intercept = async (request, send) => {
    const response = await send(request);
    if (!request.url.endsWith('/config')) return response;
    return Response.json({ ...(await response.json()), ...settings });
  };
}
