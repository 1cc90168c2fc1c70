import { useState } from 'react';

/** Holds whether a sheet is open. `props` spreads onto the sheet. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), props: { isOpen, onClose: () => setIsOpen(false) } };
}
