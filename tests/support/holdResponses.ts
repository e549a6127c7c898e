import { createDeferred } from './waitUntil';

/** Holds the response of each `requestName` request until `release` is called. */
export function holdResponses(phone, requestName) {
  const arrival = createDeferred();
  const release = createDeferred();
  phone.services.requests.intercept = async (name, sendRequest) => {
    const response = await sendRequest();
    if (name === requestName) {
      arrival.resolve();
      await release.promise;
    }
    return response;
  };
  return { arrival: arrival.promise, release: release.resolve };
}
