export type MediaProps = {
  uri: string;
  name: string;
  /** With the reason, where it is not that the file is damaged. */
  onFail: (reason?: string) => void;
};
