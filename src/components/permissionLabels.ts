/** For the button that leads to a permission. Apple's guidelines leave “Allow” to the system's own prompt. */
export const permissionLabels = (what: string, opensSettings: boolean) =>
  opensSettings
    ? { label: 'Open settings', fullLabel: `Open settings for ${what}` }
    : { label: 'Continue', fullLabel: `Continue with ${what}` };
