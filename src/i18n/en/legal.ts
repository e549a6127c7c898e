/** The labels of links to the documents in `content/legal`. */
export const legal = {
  privacy: { title: 'Privacy notice' },
  terms: { title: 'Terms of use' },
  credits: { title: 'Credits' },
};
