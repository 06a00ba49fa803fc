/** Highlight colours, by setting value and colour scheme. */
export const PALETTES = {
  ember: {
    title: 'Ember',
    light: {
      heading: '#1B222C',
      keyword: '#A84D00',
      string: '#1A7345',
      number: '#7A3EC8',
      property: '#1C5FB8',
      link: '#1C5FB8',
      comment: '#66707E',
      punctuation: '#66707E',
    },
    dark: {
      heading: '#FFFFFF',
      keyword: '#FFA347',
      string: '#8FD6A8',
      number: '#C9A7FF',
      property: '#8DBEFF',
      link: '#8DBEFF',
      comment: '#93A0B2',
      punctuation: '#93A0B2',
    },
  },
};
