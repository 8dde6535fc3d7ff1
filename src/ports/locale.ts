/** The BCP 47 tag that the system has chosen for the app. Android can change it while the app runs. */
export type Locale = () => string;
