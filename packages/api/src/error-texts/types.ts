/** Maps an error code to the user's wording, or to a function of the error's `details`. */
export type ErrorTextTable = Record<
  string,
  string | ((details: never) => string)
>;
