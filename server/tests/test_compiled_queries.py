import pytest
from django.forms import model_to_dict

from panebook.common.queries import CompiledQuery, Parameter
from panebook.companies.models import Company

pytestmark = pytest.mark.django_db

NAME_QUERY = CompiledQuery(Company.objects.filter(currency="CNY", name=Parameter("name")))


def test_each_call_binds_its_own_value():
    first = Company.objects.create(name="First Glass")
    second = Company.objects.create(name="Second Glass")

    assert NAME_QUERY.fetch_records(name="First Glass") == [first]
    assert NAME_QUERY.fetch_records(name="Second Glass") == [second]


def test_a_value_with_sql_syntax_stays_text():
    company = Company.objects.create(name="O'Neil's 100%s glass")

    assert NAME_QUERY.fetch_records(name=company.name) == [company]


def test_a_record_has_the_values_that_its_queryset_loads():
    Company.objects.create(name="First Glass")

    [company] = NAME_QUERY.fetch_records(name="First Glass")

    assert model_to_dict(company) == model_to_dict(Company.objects.get(id=company.id))


def test_a_queryset_that_cannot_match_has_no_rows():
    Company.objects.create(name="First Glass")

    assert CompiledQuery(Company.objects.none()).fetch_rows() == []
