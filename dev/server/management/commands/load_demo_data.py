from django.core.management import BaseCommand
from django.utils import timezone

from campuses.models import College
from dev.server.demo_data import DEMO_PASSWORD, MAINTAINER_EMAIL, STUDENT_EMAIL, create_demo_data


class Command(BaseCommand):
    help = "Loads the demo college, dated relative to today, into a database that has no college yet."

    def handle(self, *args: object, **options: object) -> None:
        if not College.objects.exists():
            create_demo_data(today=timezone.localdate())
        self.stdout.write(f"Demo logins: {STUDENT_EMAIL} and {MAINTAINER_EMAIL}, password {DEMO_PASSWORD}")
