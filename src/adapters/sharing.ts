export interface SharingAdapter {
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<void>;
}
