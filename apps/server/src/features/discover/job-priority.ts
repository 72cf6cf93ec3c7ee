/** Behind jobs with the default priority of 0, such as push delivery. */
export const BACKGROUND_JOB_PRIORITY = 20;
