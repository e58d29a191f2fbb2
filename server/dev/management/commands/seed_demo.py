from typing import Any

import time_machine
from django.core.management import BaseCommand
from django.db import transaction
from django.utils import timezone

from dev.demo.clock import BusinessClock
from dev.demo.routine import Routine
from dev.demo.scenarios import SCENARIOS
from dev.demo.shop import COMPANY_ID, MEMBER_NAMES, DemoShop, get_login_email
from panebook.companies.models import Company

HISTORY_DAY_COUNT = 90


class Command(BaseCommand):
    help = "Creates the demo company unless it exists, and prints its logins."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Company.objects.filter(id=COMPANY_ID).exists():
            create_demo_company()
        self.stdout.write("Sign in to Harbour Glass as one of these. The code appears here.")
        for role, name in MEMBER_NAMES.items():
            self.stdout.write(f"  {get_login_email(role):<24}{name}")


@transaction.atomic
def create_demo_company() -> None:
    now = timezone.now()
    with time_machine.travel(now, tick=False) as traveller:
        clock = BusinessClock(traveller, now)
        clock.start_day(HISTORY_DAY_COUNT)
        shop = DemoShop(clock)
        routine = Routine(shop)
        for days_ago in reversed(range(HISTORY_DAY_COUNT)):
            clock.start_day(days_ago)
            routine.run_day()
            for run_scenario in SCENARIOS.get(days_ago, []):
                run_scenario(shop)
