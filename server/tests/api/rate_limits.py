"""The requests that one caller may send in a window, and the window in seconds."""

HOUR_S = 3600

STATED_RATE_LIMITS = {
    "POST /auth/code": (5, HOUR_S),
    "POST /auth/verify": (60, HOUR_S),
    "POST /billing/receipts": (30, HOUR_S),
    "POST /corrections": (30, HOUR_S),
    "POST /flags": (30, HOUR_S),
    "POST /restriction-reports": (30, HOUR_S),
    "POST /reviews": (60, HOUR_S),
    "POST /routes": (120, 60),
    "POST /suggestions": (30, HOUR_S),
    "POST /tickets": (20, HOUR_S),
    "POST /tips": (60, HOUR_S),
    "POST /traffic": (6, 600),
    "PUT /traffic/{alert}/vote": (20, 600),
    "POST /trips/import": (20, 60),
    "POST /trips/{trip}/detours": (120, 60),
    "POST /trips/{trip}/route": (120, 60),
}
