ENUM_NAMES = {"TicketState": "support.models.TicketState"}
