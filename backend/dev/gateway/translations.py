"""The page's text by the payment's language. It is outside the catalogs, which ship with the server."""

PAGE_MESSAGES = {
    "en": {
        "title": "Card payment",
        "test_notice": "Test page. No real money is charged.",
        "total": "Total",
        "card": "Test card",
        "pay": "Pay",
        "decline": "Decline payment",
        "closing_hint": "If you close this page, the order stays open.",
        "paid": "Payment accepted",
        "declined": "Payment declined. You have not been charged.",
        "expired": "The time to pay has run out. You have not been charged.",
        "return_to_app": "Return to the app",
    },
    "ru": {
        "title": "Оплата картой",
        "test_notice": "Тестовая страница. Деньги не списываются.",
        "total": "Итого",
        "card": "Тестовая карта",
        "pay": "Оплатить",
        "decline": "Отклонить платёж",
        "closing_hint": "Если закрыть страницу, заказ можно будет оплатить позже.",
        "paid": "Платёж принят",
        "declined": "Платёж отклонён. Деньги не списаны.",
        "expired": "Время на оплату истекло. Деньги не списаны.",
        "return_to_app": "Вернуться в приложение",
    },
}
