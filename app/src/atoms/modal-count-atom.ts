import { atom } from "jotai";

/** The number of open dialogs and sheets. While it is above 0, screen readers skip the screens behind them. */
export const modalCountAtom = atom(0);
