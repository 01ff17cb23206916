import { expect, test } from './support/fixtures';
import { TOURS } from './tours';
import { waitForAnimations } from './tours/tour';

const PREVIEW_FILE_PATH = /^\/(?:|favicon\.ico|_expo\/static\/.+|assets\/.+)$/;

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`the ${tourName} tour requests only the files of the preview`, async ({
    app,
    context,
    baseURL,
  }) => {
    const urls: URL[] = [];
    context.on('request', (request) => urls.push(new URL(request.url())));

    await runTour(app, () => waitForAnimations(app));

    // A blob URL is a file in memory, and has the origin of the page that created it.
    const networkUrls = urls.filter((url) => url.protocol !== 'blob:');
    expect(new Set(urls.map((url) => url.origin))).toEqual(new Set([baseURL]));
    expect(networkUrls.filter((url) => !PREVIEW_FILE_PATH.test(url.pathname))).toEqual([]);
  });
}
