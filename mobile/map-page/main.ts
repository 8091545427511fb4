/** The entry point of the page that `MapView` shows. See docs/map.md for how to rebuild it. */
import { openArchive } from './archive';
import { addMessageListener, sendMessage } from './bridge';
import { MapController } from './map-controller';

async function startMap(): Promise<void> {
  const archive = openArchive();
  const { attribution = '' } = (await archive.getMetadata()) as { attribution?: string };
  document.getElementById('attribution')!.textContent = attribution;

  const controller = new MapController(archive, await archive.getHeader());
  addMessageListener((message) => {
    switch (message.type) {
      case 'setCamera':
        return controller.setCamera(message.camera);
      case 'setColorScheme':
        return controller.setColorScheme(message.colorScheme);
      case 'setOverlays':
        return controller.setOverlays(message.overlays);
      case 'changeZoom':
        return controller.changeZoom(message.delta);
    }
  });
  sendMessage({ type: 'ready' });
}

startMap().catch((error: unknown) => sendMessage({ type: 'error', message: String(error) }));
