import { Portal, PortalProvider } from '@gorhom/portal';

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's mock renders a modal in place. The real one renders it outside the screen. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

export const bottomSheetMock = {
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
