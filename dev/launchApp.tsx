import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type {Root} from 'react-dom/client';
import {LaunchStatus} from './LaunchStatus';
import {replaceData} from './replaceData';
import {readSeedParameter, removeSeedParameter} from './seedParameter';
import {createBrowserAdapters} from './standIns/createBrowserAdapters';
import {openStorage} from './storage/openStorage';

/** The preview's counterpart of index.js: renders App with browser stand-ins. */
export async function launchApp(root: Root): Promise<void> {
  root.render(<LaunchStatus title="Talakita" isBusy />);
  const seed = readSeedParameter();

  const [{App}, storage] = await Promise.all([
    importApp(),
    openStorage({
      onBlocked: () =>
        root.render(
          <LaunchStatus
            title="Talakita is open in another tab"
            detail="Close the other tab and this one will continue."
          />,
        ),
    }),
  ]);

  if (seed !== null) {
    await replaceData(storage, seed, insertedRowCount =>
      root.render(
        <LaunchStatus
          title="Preparing the data"
          detail={`${insertedRowCount.toLocaleString('en-US')} rows written`}
          isBusy
        />,
      ),
    );
    removeSeedParameter();
  }

  root.render(<App adapters={createBrowserAdapters(storage)} />);
}

async function importApp() {
  // Skia reads the CanvasKit global when its module is evaluated.
  await LoadSkiaWeb({locateFile: () => canvasKitWasmUrl});
  return import('../App');
}
