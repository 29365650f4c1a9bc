/** The default colour of each kind of token. Each has a contrast of at least 4.5 on the code well. */
export const defaultCodeColours = {
  plain: "#E6E8EC",
  comment: "#8491A5",
  string: "#93E1B6",
  regexp: "#6FD6D6",
  symbol: "#F5A3D0",
  number: "#F2B84B",
  keyword: "#FF8A8A",
  constant: "#C7A8FF",
  variable: "#FFB38A",
  method: "#7DB8FF",
  operator: "#B4BDCB",
};
