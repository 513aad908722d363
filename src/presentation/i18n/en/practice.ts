export const practice = {
  title: 'Practice cases',
};
