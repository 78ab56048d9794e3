export const notifications = {
  notifications: {
    title: 'Уведомления',
    channelName: 'Тренировки и абонементы',
    unread: 'есть новые',
    new: 'Новое',
    emptyTitle: 'Пока тихо',
    emptyText: 'Здесь появятся изменения в тренировках, возвраты и новости.',
    settings: 'Настроить уведомления',
    allow: 'Разрешить уведомления',
    allowText: 'Телефон спросит один раз.',
    enableInSettings: 'Включить в настройках',
    toggles: {
      notifyReminders: {
        title: 'Напоминания',
        text: 'За 2 часа до тренировки',
      },
      notifyNews: {
        title: 'Новости',
        text: 'Когда школа что-то публикует',
      },
      notifyExpiry: {
        title: 'Абонемент',
        text: 'За неделю до конца и на последней тренировке',
      },
    },
  },
  reminders: {
    sessionTitle: 'Волейбол в {{time}}',
    expiryTitle: 'Абонемент закончится через неделю',
    expiryText_one: 'Успейте использовать {{count}} тренировку до {{date}}.',
    expiryText_few: 'Успейте использовать {{count}} тренировки до {{date}}.',
    expiryText_many: 'Успейте использовать {{count}} тренировок до {{date}}.',
    lastSessionText: 'Абонемент «{{name}}» почти закончился.',
  },
};
