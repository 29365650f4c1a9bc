/** A slider over the whole numbers from 0 to `max`. It fills the free width of its row. */
export type SliderProps = {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
};
