export const howToUpdate = {
  advice: 'Reload the page to get the new one.',
  label: 'Reload',
  run: () => window.location.reload(),
};
