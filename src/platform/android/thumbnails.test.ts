import { requireNativeModule } from "expo";

import { createAndroidThumbnails } from "./thumbnails";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const FILE_URI = "file:///files/entries/1/document";

function createAdapter(nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createAndroidThumbnails();
}

test("returns the rendered first page of a PDF", async () => {
  const thumbnails = createAdapter({
    renderPdfThumbnail: (uri) => Promise.resolve(`${uri}.png`),
  });

  expect(await thumbnails.getThumbnailUri(FILE_URI, "pdf")).toBe(
    `${FILE_URI}.png`,
  );
});

test("returns null for a PDF that cannot be rendered", async () => {
  const thumbnails = createAdapter({
    renderPdfThumbnail: () => Promise.resolve(null),
  });

  expect(await thumbnails.getThumbnailUri(FILE_URI, "pdf")).toBeNull();
});

test("returns the URI of a decodable image", async () => {
  const thumbnails = createAdapter({
    canDecodeImage: () => Promise.resolve(true),
  });

  expect(await thumbnails.getThumbnailUri(FILE_URI, "image")).toBe(FILE_URI);
});

test("returns null for a damaged image", async () => {
  const thumbnails = createAdapter({
    canDecodeImage: () => Promise.resolve(false),
  });

  expect(await thumbnails.getThumbnailUri(FILE_URI, "image")).toBeNull();
});
