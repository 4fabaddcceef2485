export const studyWording = {
  lesson: 'Lesson',
  row: ({title, isRead}) => `${title}, ${isRead ? 'read' : 'not read'}`,
  markAsRead: 'Mark as read',
  markAsUnread: 'Mark as unread',
  notMarked: 'The lesson’s mark was not changed.',
  practice: 'Practice this topic',
  removed: {title: 'This lesson is no longer in the dataset', hint: 'Go back to choose another.'},
};
