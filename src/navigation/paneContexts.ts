import { createContext } from 'react';

/** True inside the pane that a tablet shows beside the list. */
export const BesideListContext = createContext(false);

/** The cluster whose article is open beside the list, so that its card can be tinted. */
export const OpenClusterContext = createContext<string | undefined>(undefined);

/** The route key of the list that a tablet is showing. */
export const ShownListContext = createContext<string | undefined>(undefined);
