export const studyWording = {
  lesson: 'Lesson',
  row: ({title, isRead}) => `${title}, ${isRead ? 'read' : 'not read'}`,
  markAsRead: 'Mark as read',
  markedAsRead: 'Marked as read',
  notMarked: 'The lesson was not marked as read.',
  practice: 'Practice this topic',
  removed: {title: 'This lesson is no longer in the dataset', hint: 'Go back to choose another.'},
};
