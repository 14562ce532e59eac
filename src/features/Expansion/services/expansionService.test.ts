import {
  HOST_PACKAGE_NAME,
  FRESH_INSTALL_STATUS,
} from "../../../../dev/fakes/fakeSystemAccess";
import {
  addTriggers,
  buildTrigger,
} from "../../../../dev/testing/buildTrigger";
import { createTestPlatform } from "../../../../dev/testing/createTestServices";
import { startTypingTest } from "../../../../dev/testing/startTypingTest";
import { createTypingSession } from "../../../../dev/testing/typingSession";
import { TRY_IT_URL } from "../domain/tryItUrl";

const THANKS = buildTrigger("::ty", ["Thank you"]);

describe("the service's filters", () => {
  it.each([
    ["a pause", { expansionPaused: true }],
    ["an excluded app", { excludedPackages: [HOST_PACKAGE_NAME] }],
  ])("apply %s at once", async (_name, changes) => {
    const test = await startTypingTest([THANKS]);

    await test.services.settings.update(changes);
    await test.typeText("::ty");

    expect(test.getField()).toBe("::ty‸");
  });

  it("skip a password field", async () => {
    const test = await startTypingTest([THANKS], {
      fieldOptions: { isPassword: true },
    });

    await test.typeText("::ty");

    expect(test.getField()).toBe("::ty‸");
  });

  it.each([
    [50_000, "Thank you‸"],
    [50_001, "::ty‸"],
  ])("in a field of %i code units leave %s", async (length, expected) => {
    const test = await startTypingTest([THANKS], {
      initialField: " ".repeat(length - 4),
    });

    await test.typeText("::ty");

    expect(test.getField().trimStart()).toBe(expected);
  });
});

describe("the keyword index", () => {
  it("waits for a longer keyword as soon as it is added", async () => {
    const test = await startTypingTest([THANKS]);

    await addTriggers(test.services, [buildTrigger("::tyvm", ["Many thanks"])]);
    await test.typeText("::tyvm");

    expect(test.getField()).toBe("Many thanks‸");
  });

  it("follows a change of the prefix", async () => {
    const test = await startTypingTest([THANKS]);

    await test.services.library.commitChange(() => ({
      prefix: "/",
      savedTriggers: [{ ...THANKS, keyword: "/ty", normalizedKeyword: "/ty" }],
    }));
    await test.typeText("::ty /ty");

    expect(test.getField()).toBe("::ty Thank you‸");
  });
});

describe("a file entry", () => {
  const FILE = {
    kind: "pdf",
    filePath: "entries/1/Price list.pdf",
    fileName: "Price list.pdf",
    mimeType: "application/pdf",
    sizeBytes: 1,
  };

  async function startWithFile() {
    const test = await startTypingTest([buildTrigger("::pdf", [FILE])], {
      initialField: "See ",
    });
    const { platform, entryFiles } = test.services;
    await platform.fileSystem.writeBytes(
      entryFiles.getFileUri(FILE.filePath),
      new Uint8Array(1),
    );
    return test;
  }

  it("counts no use until a share target is chosen", async () => {
    const test = await startWithFile();
    await test.typeText("::pdf");
    expect(test.findTrigger("::pdf").useCount).toBe(0);

    const { requestId } = test.getScreen().shareRequest;
    test.textExpander.emitEvent("onShareTargetChosen", { requestId });
    await test.advanceTime(0);

    expect(test.findTrigger("::pdf").useCount).toBe(1);
  });

  it("cannot be undone", async () => {
    const test = await startWithFile();

    await test.typeText("::pdf");
    await test.pressBackspace();

    expect(test.getField()).toBe("See‸");
  });

  it("leaves the keyword and says so when the file is missing", async () => {
    const test = await startTypingTest([buildTrigger("::pdf", [FILE])]);

    await test.typeText("::pdf");

    expect(test.getField()).toBe("::pdf‸");
    expect(test.getScreen().notifications.message.title).toBe(
      "The file of ::pdf is missing",
    );
  });

  it("is shared from the notification when the keyword cannot be removed", async () => {
    const test = await startWithFile();
    test.textExpander.store.setState({ ignoresEdits: true });
    await test.typeText("::pdf");
    await test.advanceTime(2000);
    expect(test.getScreen().shareRequest).toBeNull();

    await test.tapNotification("message");

    expect(test.getScreen().shareRequest.mimeType).toBe("application/pdf");
  });
});

describe("the helper", () => {
  it("expands in its field while the service is off", async () => {
    const test = await startTypingTest([THANKS]);
    test.services.platform.systemAccess.statusStore.setState({
      serviceConnected: false,
    });

    await test.services.expansion.openHelper();
    await test.typeText("::ty");

    expect(test.getScreen().helperField.store.getState().text).toBe(
      "Thank you",
    );
  });

  it("copies its text and closes", async () => {
    const test = await startTypingTest([]);
    await test.services.expansion.openHelper();
    const { requestId } = test.getScreen().overlays.helper;

    test.textExpander.emitEvent("onOverlayAction", {
      requestId,
      type: "confirm",
      values: ["Hello"],
    });
    await test.advanceTime(0);

    expect(await test.services.platform.clipboard.getText()).toBe("Hello");
    expect(test.getScreen().overlays).toEqual({});
  });

  it("keeps its text when the tile is tapped again", async () => {
    const test = await startTypingTest([]);
    test.textExpander.emitEvent("onHelperRequested", {});
    await test.typeText("Draft");

    test.textExpander.emitEvent("onHelperRequested", {});

    expect(test.getScreen().helperField.store.getState().text).toBe("Draft");
  });

  it("hands its text to the Try it screen once when no overlay can be shown", async () => {
    const test = await startTypingTest([THANKS]);
    const { platform, expansion } = test.services;
    const onUrlReceived = jest.fn();
    platform.links.onUrlReceived(onUrlReceived);
    test.textExpander.store.setState({ ignoresEdits: true });
    await test.typeText("::ty");
    await test.advanceTime(2000);

    platform.systemAccess.statusStore.setState(FRESH_INSTALL_STATUS);
    await test.tapNotification("message");

    expect(onUrlReceived).toHaveBeenCalledWith(TRY_IT_URL);
    expect([expansion.takeHelperText(), expansion.takeHelperText()]).toEqual([
      "Thank you",
      null,
    ]);
  });
});

describe("an in-app editor", () => {
  async function attachEditor(demoTrigger) {
    const { services } = await startTypingTest([THANKS]);
    const { clock } = services.platform;
    const { textExpander } = createTestPlatform();
    await textExpander.configureService({
      enabled: true,
      excludedPackages: [],
      maxFieldLength: Infinity,
    });
    const detachEditor = services.expansion.attachInAppEditor(
      textExpander,
      demoTrigger,
    );
    return {
      ...createTypingSession({ textExpander, clock }),
      services,
      detachEditor,
    };
  }

  it("suggests with no permission and with expansion paused", async () => {
    const test = await attachEditor();
    test.services.platform.systemAccess.statusStore.setState(
      FRESH_INSTALL_STATUS,
    );
    await test.services.settings.update({ expansionPaused: true });

    await test.typeText("::t");

    expect(test.getSuggestions()).toMatchObject([{ title: "::ty" }]);
  });

  it("expands the demo trigger without storing it", async () => {
    const test = await attachEditor(buildTrigger("::demo", ["It works"]));

    await test.typeText("::demo ::ty");

    expect(test.getField()).toBe("It works Thank you‸");
    expect([...test.services.library.store.getState().triggers.keys()]).toEqual(
      [THANKS.id],
    );
  });

  it("stops expanding once detached", async () => {
    const test = await attachEditor();

    test.detachEditor();
    await test.typeText("::ty");

    expect(test.getField()).toBe("::ty‸");
  });
});
